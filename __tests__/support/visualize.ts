import type { RenderPage } from '@patiowright/core';
import { act, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, type ReactElement, type ReactNode } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createDesign, createRender, signUpAiUser, type ApiUser } from '../../dev/apiClient';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { SceneContentProps } from '../../src/scene/view/SceneContent';
import type { GraphicsCanvasProps } from '../../src/services/graphics';
import { openDesigner } from './designer';
import { PIXEL_IMAGE, PIXEL_PNG_BASE64 } from './images';
import { pressButton, pressControl } from './interactions';
import { createPhone, launchApp } from './phone';
import { SERVER_URL } from './server';

const DESIGN_NAME = 'Lakeview patio';

export const RENDER_CARD_NAME = /^AI illustration, Version/;

export type VisualizeFixture = { user: ApiUser; designId: string; phone: FakeServices };

function getSceneProps(canvasChildren: ReactNode): SceneContentProps {
  const suspense = canvasChildren as ReactElement<{ children: ReactElement<SceneContentProps> }>;
  return suspense.props.children.props;
}

/** Does the work of the scene inside it, which needs GL: it reports a frame and captures an overlay. */
function CapturingCanvas(props: GraphicsCanvasProps) {
  const { capturesRef, onFrame } = getSceneProps(props.children);
  useImperativeHandle(capturesRef, () => ({
    captureThumbnail: async () => null,
    captureOverlay: async () => PIXEL_IMAGE,
  }));
  useEffect(onFrame, [onFrame]);
  return null;
}

export function getCameraPose() {
  const canvas = screen.getByRole('img', { name: '3D view of the kitchen' }).findByType(CapturingCanvas);
  return getSceneProps(canvas.props.children).camera.getPose();
}

/** A Pro+ user who has consented to AI, a design, and a phone whose picker returns a photo. */
export async function createVisualizeFixture(): Promise<VisualizeFixture> {
  const user = await signUpAiUser(SERVER_URL);
  const design = await createDesign(user, { name: DESIGN_NAME });
  const phone = await createPhone(user);
  phone.graphics.Canvas = CapturingCanvas;
  phone.imagePicker.nextImage.setValue(PIXEL_IMAGE);
  return { user, designId: design.id, phone };
}

export function createServerRender({ user, designId }: VisualizeFixture) {
  const image = Buffer.from(PIXEL_PNG_BASE64, 'base64');
  return createRender(user, { designId, photo: image, overlay: image });
}

export async function launchDesigner({ phone }: VisualizeFixture) {
  await launchApp(phone);
  await openDesigner(DESIGN_NAME);
}

export async function launchVisualize(fixture: VisualizeFixture) {
  await launchDesigner(fixture);
  await pressButton('Visualize');
  await screen.findByRole('heading', { name: 'Visualize' });
}

export async function launchGallery(fixture: VisualizeFixture) {
  await launchVisualize(fixture);
  await pressControl('tab', 'From a photo');
}

/** Edits the render lists that the phone receives. The fake model serves every test, so it cannot fail for one. */
export function editRenderPages(phone: FakeServices, editPage: (page: RenderPage) => RenderPage) {
  phone.network.interceptor.setValue(async (request, forwardRequest) => {
    const response = await forwardRequest();
    return request.url.includes('/v1/renders?') ? Response.json(editPage(await response.json())) : response;
  });
}

export async function fireGesture(gestureTestId: string, event: Record<string, number> = {}) {
  const startEvent = Object.fromEntries(Object.keys(event).map(key => [key, 0]));
  const events = [{ ...startEvent, state: State.BEGAN }, { ...startEvent, state: State.ACTIVE }, event];
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}
