export default function DetailScreen(): null {
    return null;
}
