import type { Section } from '@patiowright/core';
import type { EditActions } from '../useDesignEditor';

export type SectionControlsProps = { editor: EditActions; section: Section };
