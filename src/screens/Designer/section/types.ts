import type { Section } from '@patiowright/core';
import type { DesignEditor } from '../useDesignEditor';

export type SectionControlsProps = { editor: DesignEditor; section: Section };
