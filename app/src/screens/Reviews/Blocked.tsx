export default function BlockedScreen(): null {
    return null;
}
