export default function PasswordScreen(): null {
    return null;
}
