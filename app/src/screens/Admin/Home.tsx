export default function HomeScreen(): null {
    return null;
}
