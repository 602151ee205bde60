import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {layout} from '../../styles/theme';
import {Chip} from '../Chip';
import type {Choice} from '../Segments';
import {FieldRow} from './FieldRow';
import {type FieldProps, useField} from './useField';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
    choices: readonly Choice<string>[];
    /** The field is a list of the chosen values. */
    several?: boolean;
}

export function ChoiceRow<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactElement {
    const {label, choices, several} = props;
    const {field, error} = useField(props);
    const chosen: string[] = [field.value ?? []].flat();
    const toggled = (value: string): string[] =>
        choices.map(choice => choice.value).filter(other => chosen.includes(other) !== (other === value));
    return (
        <FieldRow label={label} hint={props.hint} error={error} place="below">
            <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={[layout.wrap, styles.chips]}>
                {choices.map(({value, label: title}) => (
                    <Chip
                        key={value}
                        title={title}
                        role={several ? 'checkbox' : 'radio'}
                        selected={chosen.includes(value)}
                        onPress={() => field.onChange(several ? toggled(value) : value)}
                    />
                ))}
            </View>
        </FieldRow>
    );
}

const styles = StyleSheet.create({chips: {rowGap: 0}});
