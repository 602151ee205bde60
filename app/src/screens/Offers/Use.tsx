export default function UseScreen(): null {
    return null;
}
