export default function WriteScreen(): null {
    return null;
}
