import {
  DEFAULT_OVERHANG_IN,
  type DesignIntent,
  type IntentPosition,
  type PlacementIntent,
  type SectionArea,
} from '@patiowright/core';
import { randomUUID } from 'node:crypto';

export function buildAddIntent(sectionId: string, productSku: string, position: IntentPosition): PlacementIntent {
  return { type: 'addItem', itemId: randomUUID(), sectionId, productSku, position, sideHint: null };
}

function appendDoorIntent(appliance: PlacementIntent, doorSku: string): DesignIntent[] {
  const position: IntentPosition = { kind: 'relative', relation: 'alignedWith', anchorItemId: appliance.itemId };
  return [appliance, buildAddIntent(appliance.sectionId, doorSku, position)];
}

export function buildGrillIntents(sectionId: string, area: SectionArea): DesignIntent[] {
  return appendDoorIntent(buildAddIntent(sectionId, 'GRL-BLAZE-LTE-32', { kind: 'area', area }), 'DOR-BLAZE-DOUBLE-32');
}

export function buildSinkIntents(sectionId: string, area: SectionArea): DesignIntent[] {
  return appendDoorIntent(buildAddIntent(sectionId, 'SNK-SUMMERSET-15', { kind: 'area', area }), 'DOR-BLAZE-SINGLE-18');
}

export function buildFridgeIntent(sectionId: string): DesignIntent {
  return buildAddIntent(sectionId, 'FRG-COYOTE-24', { kind: 'area', area: 'left' });
}

export function buildWidthIntent(sectionId: string, widthIn: number): DesignIntent {
  return { type: 'resizeSection', sectionId, widthIn, heightIn: null, depthIn: null };
}

export function buildSeatingIntent(sectionId: string): DesignIntent {
  return { type: 'setOverhang', sectionId, overhangIn: DEFAULT_OVERHANG_IN };
}
