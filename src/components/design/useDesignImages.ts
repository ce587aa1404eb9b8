import { createDesignSpec, DESIGN_TEMPLATES, type DesignSpec } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import type { ImageRequireSource } from 'react-native';
import { getLayoutImage, getTemplateImage } from '../../constants/images';
import { selectSpecThumbnailUrl } from '../../store/designs/designSelectors';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppSelector } from '../../store/hooks';

type DesignImages = { thumbnailUrl: string | null; bundledImage?: ImageRequireSource };

function findBundledImage(spec: DesignSpec): ImageRequireSource | undefined {
  const template = DESIGN_TEMPLATES.find(candidate => isEqual(candidate.spec, spec));
  if (template) {
    return getTemplateImage(template.id);
  }
  return isEqual(createDesignSpec(spec.layout), spec) ? getLayoutImage(spec.layout) : undefined;
}

/** A design without a thumbnail, such as a duplicate, takes the image of a design or template with an equal spec. */
export function useDesignImages({ spec, thumbnailUrl: ownUrl }: LocalDesign): DesignImages {
  const thumbnailUrl = useAppSelector(state => ownUrl ?? selectSpecThumbnailUrl(state, spec));
  return { thumbnailUrl, bundledImage: ownUrl ? undefined : findBundledImage(spec) };
}
