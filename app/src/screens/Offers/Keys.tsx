export default function KeysScreen(): null {
    return null;
}
