export default function NameScreen(): null {
    return null;
}
