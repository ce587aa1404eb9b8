import type { DesignCommand } from '@patiowright/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { SELECTED_BORDER_WIDTH, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { EditActions } from '../useDesignEditor';

type FeatureSwitchProps = {
  editor: EditActions;
  label: string;
  description: string;
  isOn: boolean;
  createCommand: (isOn: boolean) => DesignCommand;
  /** The feature's own controls, shown while it is on. */
  children: ReactNode;
};

const MemoizedSwitchRow = memo(SwitchRow);

export function FeatureSwitch({ editor, createCommand, children, ...switchProps }: FeatureSwitchProps) {
  const { colors } = useAppTheme();
  const toggleFeature = useStableCallback((isOn: boolean) => editor.applyEdit([createCommand(isOn)]));
  return (
    <>
      <MemoizedSwitchRow {...switchProps} onChange={toggleFeature} />
      {switchProps.isOn && (
        <Column gap="small" style={[styles.controls, { borderColor: colors.border }]}>
          {children}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: SPACING.medium, borderLeftWidth: SELECTED_BORDER_WIDTH },
});
