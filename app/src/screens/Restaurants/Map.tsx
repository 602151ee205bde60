export default function MapScreen(): null {
    return null;
}
