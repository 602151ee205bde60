export default function AllScreen(): null {
    return null;
}
