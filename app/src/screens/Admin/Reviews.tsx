export default function QueueScreen(): null {
    return null;
}
