import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {KindChips} from '../../../components/restaurants/KindChips';
import {SearchBox} from '../../../components/SearchBox';
import {Text} from '../../../components/Text';
import {useNavigator} from '../../../navigation/hooks';
import {sheetChoiceCount, toggled} from '../../../services/search/choices';
import {changeSelection, setQuery, useFilters} from '../../../stores/filters';
import {useLanguage} from '../../../stores/language';
import {colors, layout, radius, spacing, touchTarget} from '../../../styles/theme';
import {ActiveFilters} from './ActiveFilters';
import {type Results, useWhileShown} from './hooks';

/** The field is never written to while it is typed in. Text that was set elsewhere gets a new field. */
function SharedSearchBox(): ReactElement {
    const {t} = useTranslation();
    const query = useWhileShown(useFilters(filters => filters.query));
    const [field, setField] = useState({key: 0, text: query});
    if (field.text !== query) {
        setField({key: field.key + 1, text: query});
    }
    function type(text: string): void {
        setField({key: field.key, text});
        setQuery(text);
    }
    return (
        <SearchBox
            key={field.key}
            placeholder={t('discover.search')}
            initialText={query}
            onChange={type}
            style={layout.fill}
        />
    );
}

function FilterButton({count}: {count: number}): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    return (
        <Pressable
            role="button"
            aria-label={count > 0 ? t('discover.filter.titleWithCount', {count}) : t('discover.filter.title')}
            onPress={() => navigator.open('Restaurants/Filter')}
            style={({pressed}) => [styles.button, count > 0 && styles.buttonOn, pressed && layout.dimmed]}>
            <Icon name="sliders-h" size={16} color={count > 0 ? colors.white : colors.text} />
            {count > 0 && (
                <Text variant="subtitle" color="white" bold>
                    {count}
                </Text>
            )}
        </Pressable>
    );
}

/** The search box, kind chips and active filters of Discover and Map. `children` lead the last line. */
export function FilterBar({results, children}: {results: Results; children?: ReactNode}): ReactElement {
    const {selection, catalogue} = results;
    return (
        <View style={layout.divided}>
            <View style={[layout.line, styles.search]}>
                <SharedSearchBox />
                <FilterButton count={sheetChoiceCount(selection)} />
            </View>
            <KindChips
                chosen={selection.kinds}
                counts={catalogue.data ? results.kindCounts : undefined}
                language={useLanguage()}
                onPress={kind => changeSelection({kinds: kind === 'all' ? [] : toggled(selection.kinds, kind)})}
            />
            <ActiveFilters selection={selection}>{children}</ActiveFilters>
        </View>
    );
}

const styles = StyleSheet.create({
    search: {paddingHorizontal: spacing.m, paddingVertical: spacing.s},
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        alignSelf: 'stretch',
        gap: 6,
        minWidth: touchTarget,
        paddingHorizontal: 12,
        borderRadius: radius.box,
        backgroundColor: colors.section,
    },
    buttonOn: {backgroundColor: colors.primary},
});
