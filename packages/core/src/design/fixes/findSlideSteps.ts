import { getBoundingSpan, getPlungeBox, overlapsInWidth, type Span } from '../../geometry';
import { tryCommands } from '../commands/evaluateCommand';
import { CUTOUT_SPACING_IN, END_CLEARANCE_IN } from '../limits';
import type { Section } from '../schema';
import { createSectionContext, type SectionContext } from '../sectionContext';
import { canShareWidth, clearsPlunge } from '../validation/violations';
import type { FixContext, FixStep } from './fixStep';
import { createShiftCommands, type ItemGroup } from './shiftCommands';

type SlideGroup = ItemGroup & Span;
type Slide = { group: SlideGroup; distanceIn: number };
type SlideOptions = { section: Section; maxX: number; spacingIn: number };

/**
 * Slides items left until they fit a section of `widthIn`. The first attempt keeps a door under its appliance and the
 * frame between cut-outs; the later ones give up the frame, and then the alignment.
 */
export function findSlideSteps(widthIn: number, { spec, section, catalog }: FixContext): FixStep[] {
  const separateGroups = listSeparateGroups(createSectionContext(spec, section, catalog));
  const stackedGroups = mergeStackedGroups(separateGroups);
  const maxX = widthIn - END_CLEARANCE_IN;
  const commands = [
    planSlides(stackedGroups, { section, maxX, spacingIn: CUTOUT_SPACING_IN }),
    planSlides(stackedGroups, { section, maxX, spacingIn: 0 }),
    planSlides(separateGroups, { section, maxX, spacingIn: 0 }),
  ]
    .map(slides => slides.flatMap(({ group, distanceIn }) => createShiftCommands(section, group, -distanceIn)))
    .find(attempt => tryCommands(spec, attempt, catalog));
  return commands ? [{ phrase: 'slide the items left', commands }] : [];
}

/** One group for the plunge area with its items and one for each other item, from left to right. */
function listSeparateGroups({ section, geometries }: SectionContext): SlideGroup[] {
  const groups: SlideGroup[] = geometries
    .filter(({ product }) => !product.requiresPlunge)
    .map(geometry => ({ ...geometry.occupiedBox, geometries: [geometry], hasPlunge: false }));
  const plungeBox = getPlungeBox(section);
  if (plungeBox) {
    groups.push({
      ...plungeBox,
      geometries: geometries.filter(({ product }) => product.requiresPlunge),
      hasPlunge: true,
    });
  }
  return groups.sort((first, second) => first.minX - second.minX);
}

function mergeStackedGroups(sortedGroups: SlideGroup[]): SlideGroup[] {
  const mergedGroups: SlideGroup[] = [];
  for (const group of sortedGroups) {
    const previous: SlideGroup | undefined = mergedGroups[mergedGroups.length - 1];
    if (previous && overlapsInWidth(previous, group)) {
      mergedGroups[mergedGroups.length - 1] = {
        ...getBoundingSpan([previous, group]),
        geometries: [...previous.geometries, ...group.geometries],
        hasPlunge: previous.hasPlunge || group.hasPlunge,
      };
    } else {
      mergedGroups.push(group);
    }
  }
  return mergedGroups;
}

/** Works from the right, where each group pushes those that it cannot pass. Returns the slides from left to right. */
function planSlides(sortedGroups: SlideGroup[], { section, maxX, spacingIn }: SlideOptions): Slide[] {
  const slides: Slide[] = [];
  for (const group of [...sortedGroups].reverse()) {
    const pushDistances = slides
      .filter(slide => blocksGroup(slide.group, group, section) || blocksGroup(group, slide.group, section))
      .map(slide => slide.distanceIn - Math.max(0, slide.group.minX - group.maxX - spacingIn));
    const distanceIn = Math.max(group.maxX - maxX, ...pushDistances);
    if (distanceIn > 0) {
      slides.unshift({ group, distanceIn });
    }
  }
  return slides;
}

function blocksGroup(blocker: SlideGroup, group: SlideGroup, section: Section): boolean {
  return group.geometries.some(
    geometry =>
      (blocker.hasPlunge && !clearsPlunge(geometry, section)) ||
      blocker.geometries.some(other => !canShareWidth(geometry, other)),
  );
}
