export default function CardScreen(): null {
    return null;
}
