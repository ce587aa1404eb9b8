import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ColumnPair } from '../../components/ColumnPair';
import { PREVIEW_ASPECT_RATIO } from '../../components/design/DesignPreview';
import { LayoutPicker } from '../../components/design/LayoutPicker';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { getLayoutImage, getTemplateImage } from '../../constants/images';
import { useCreateDesign } from '../../hooks/useCreateDesign';
import { useIsContractor } from '../../hooks/useIsContractor';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import type { RootStackParamList, ScreenProps } from '../../navigation/routes';
import { ClientRow } from './ClientRow';
import { DescribeChip } from './DescribeChip';
import { FuelRow } from './FuelRow';
import { nameFormSchema, NameRow } from './NameRow';
import { StartingPointImage } from './StartingPointImage';
import { TemplatePicker } from './TemplatePicker';
import { useStartingSpec } from './useStartingSpec';

type DesignerSheet = RootStackParamList['Designer']['sheet'];

export function NewDesignScreen({ navigation, route }: ScreenProps<'NewDesign'>) {
  const isContractor = useIsContractor();
  const isLandscape = useIsLandscapeWindow();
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

  const describeChip = <DescribeChip onPress={() => createAndOpenDesign('ask')} />;
  const pickers = (
    <>
      <SectionHeading title="Pick a layout" />
      <LayoutPicker value={spec.layout} onChange={selectLayout} />
      <SectionHeading title="Start from" />
      <TemplatePicker layout={spec.layout} value={template} onChange={selectTemplate} />
    </>
  );
  const details = (
    <>
      {isLandscape && (
        <Card>
          <StartingPointImage
            aspectRatio={PREVIEW_ASPECT_RATIO}
            source={template ? getTemplateImage(template.id) : getLayoutImage(spec.layout)}
          />
        </Card>
      )}
      <SectionHeading title="Details" />
      <ListGroup>
        <NameRow control={control} defaultName={defaultName} />
        {isContractor && <ClientRow client={client} onChange={setClient} />}
        <FuelRow value={spec.fuelType} onChange={selectFuelType} />
      </ListGroup>
    </>
  );
  return (
    <Screen
      hasColumns
      header={<ScreenHeader title="New design" onClose={navigation.goBack} actions={describeChip} />}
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
        <ColumnPair first={pickers} second={details} />
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !createdDesignId} />
    </Screen>
  );
}
