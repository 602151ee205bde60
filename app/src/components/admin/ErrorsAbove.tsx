import type {ReactElement} from 'react';
import {type Control, type FieldValues, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '../Banner';

/** Ends a long form. Chips and dates take no focus, so their errors may be out of sight of the submit button. */
export function ErrorsAbove<Input extends FieldValues, Output>(props: {
    control: Control<Input, unknown, Output>;
}): ReactElement | null {
    const {t} = useTranslation();
    const {errors} = useFormState(props);
    return Object.keys(errors).length > 0 ? <Banner tone="danger" message={t('admin.errorsAbove')} /> : null;
}
