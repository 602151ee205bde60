export default function ReportScreen(): null {
    return null;
}
