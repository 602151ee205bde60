export default function ReadScreen(): null {
    return null;
}
