import { zodResolver } from '@hookform/resolvers/zod';
import { FUEL_TYPE_LABELS, FUEL_TYPES } from '@patiowright/core';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { LayoutPicker } from '../../components/design/LayoutPicker';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useCreateDesign } from '../../hooks/useCreateDesign';
import { useIsContractor } from '../../hooks/useIsContractor';
import type { RootStackParamList, ScreenProps } from '../../navigation/routes';
import { ClientRow } from './ClientRow';
import { DescribeCard } from './DescribeCard';
import { DetailRow } from './DetailRow';
import { nameFormSchema, NameRow } from './NameRow';
import { TemplatePicker } from './TemplatePicker';
import { useStartingSpec } from './useStartingSpec';

type DesignerSheet = RootStackParamList['Designer']['sheet'];

const FUEL_OPTIONS = FUEL_TYPES.map(value => ({ value, label: FUEL_TYPE_LABELS[value] }));
const MAX_FUEL_CONTROL_WIDTH = 240;

export function NewDesignScreen({ navigation, route }: ScreenProps<'NewDesign'>) {
  const isContractor = useIsContractor();
  const [client, setClient] = useState(route.params?.client ?? null);
  const { spec, template, defaultName, selectLayout, selectTemplate, selectFuelType } = useStartingSpec();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(nameFormSchema),
  });
  const [createdDesignId, setCreatedDesignId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<DesignerSheet>();
  const { isLocked, requestCreation } = useCreateDesign(setCreatedDesignId);
  const submitForm = handleSubmit(({ name }) => requestCreation({ name: name ?? defaultName, client, spec }));
  const isBusy = formState.isSubmitting || createdDesignId !== null;

  function createAndOpenDesign(firstSheet?: DesignerSheet): void {
    if (!isBusy) {
      setSheet(firstSheet);
      void submitForm();
    }
  }

  // The screen leaves after a render, in which UnsavedChangesGuard stops blocking.
  useEffect(() => {
    if (createdDesignId) {
      navigation.replace('Designer', { designId: createdDesignId, sheet });
    }
  }, [navigation, createdDesignId, sheet]);

  return (
    <Screen
      header={<ScreenHeader title="New design" onClose={navigation.goBack} />}
      footer={
        <Button
          label="Start designing"
          isLocked={isLocked && !isBusy}
          isBusy={isBusy}
          onPress={() => createAndOpenDesign()}
        />
      }
    >
      <ScrollBody>
        <SectionHeading title="Pick a layout" />
        <LayoutPicker value={spec.layout} onChange={selectLayout} />
        <SectionHeading title="Start from" />
        <TemplatePicker layout={spec.layout} value={template} onChange={selectTemplate} />
        <DescribeCard onPress={() => createAndOpenDesign('ask')} />
        <SectionHeading title="Details" />
        <ListGroup>
          <NameRow control={control} defaultName={defaultName} />
          {isContractor && <ClientRow client={client} onChange={setClient} />}
          <DetailRow label="Fuel">
            <SegmentedControl
              label="Fuel"
              optionRole="radio"
              options={FUEL_OPTIONS}
              value={spec.fuelType}
              onChange={selectFuelType}
              style={styles.fuel}
            />
          </DetailRow>
        </ListGroup>
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !createdDesignId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fuel: { flex: 1, maxWidth: MAX_FUEL_CONTROL_WIDTH } });
