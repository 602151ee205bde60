import type {ReactElement} from 'react';

import {colors, radius, spacing, touchTarget} from '../../styles/theme';
import type {DayPickerProps} from './DayPicker';

const style = {
    height: touchTarget,
    padding: `0 ${spacing.s}px`,
    border: 0,
    borderRadius: radius.small,
    background: colors.section,
    color: colors.text,
    font: 'inherit',
};

export function DayPicker({label, day, onChange}: DayPickerProps): ReactElement {
    return (
        <input
            type="date"
            aria-label={label}
            value={day}
            onChange={event => onChange(event.target.value)}
            style={style}
        />
    );
}
