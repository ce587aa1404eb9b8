import { diffDesignSpecs, type DesignChange } from '@patiowright/core';
import { useMemo } from 'react';
import type { Tone } from '../../constants/colors';
import { useCatalog } from '../../hooks/useCatalog';
import type { VersionHistoryItem } from '../../store/designs/versionHistory';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { SeparatedText } from '../SeparatedText';
import { Column, Row } from '../Stack';
import { CHANGE_ICONS, CHANGE_TONES } from './changeIcons';

type ChangeLine = { icon: IconName; tone?: Tone; title: string; detail?: string };

type VersionChangesProps = { version: VersionHistoryItem; maxLineCount?: number };

function describeChange({ kind, title, detail }: DesignChange): ChangeLine {
  return { icon: CHANGE_ICONS[kind], tone: CHANGE_TONES[kind], title, detail };
}

function limitLines(lines: ChangeLine[], maxLineCount: number): ChangeLine[] {
  if (lines.length === 0) {
    return [{ icon: 'equal', title: 'No changes' }];
  }
  if (lines.length <= maxLineCount) {
    return lines;
  }
  const shownLines = lines.slice(0, maxLineCount - 1);
  return [...shownLines, { icon: 'dots-horizontal', title: `${lines.length - shownLines.length} more changes` }];
}

/** What a version changed in the version before it. */
export function VersionChanges({ version, maxLineCount = Infinity }: VersionChangesProps) {
  const catalog = useCatalog();
  const { previousSpec, spec, note } = version;
  const changeLines = useMemo<ChangeLine[]>(
    () =>
      previousSpec
        ? diffDesignSpecs(previousSpec, spec, catalog).map(describeChange)
        : [{ icon: 'flag-outline', title: 'Design created' }],
    [previousSpec, spec, catalog],
  );
  const lines = limitLines(note ? [{ icon: 'history', title: note }, ...changeLines] : changeLines, maxLineCount);

  return (
    <Column gap="small">
      {lines.map(({ icon, tone, title, detail }, index) => (
        <Row key={index}>
          <IconTile icon={icon} tone={tone} isCompact />
          <SeparatedText variant="label" note={detail} isFlexible>
            {title}
          </SeparatedText>
        </Row>
      ))}
    </Column>
  );
}
