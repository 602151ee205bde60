export default function MineScreen(): null {
    return null;
}
