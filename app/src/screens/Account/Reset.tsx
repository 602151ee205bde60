export default function ResetScreen(): null {
    return null;
}
