import { listAskSuggestions, type DesignSpec } from '@patiowright/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useCatalog } from '../../../hooks/useCatalog';
import { useIsOnline } from '../../../hooks/useIsOnline';

type SuggestionsProps = { spec: DesignSpec; onSelect: (text: string) => void };

export function Suggestions({ spec, onSelect }: SuggestionsProps) {
  const catalog = useCatalog();
  const isOnline = useIsOnline();
  const suggestions = useMemo(() => listAskSuggestions(spec, catalog), [spec, catalog]);

  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message="Ask needs a connection. You can keep designing by hand."
      />
    );
  }
  return (
    <Column gap="xsmall">
      <Text variant="label" color="textSecondary">
        Try one of these
      </Text>
      <View style={styles.chips}>
        {suggestions.map(text => (
          <Chip key={text} label={text} icon="creation-outline" onPress={() => onSelect(text)} />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small } });
