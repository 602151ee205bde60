export default function DiscoverScreen(): null {
    return null;
}
