import './preview.css';

import { type ReactElement, Suspense, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { App } from '../../App';
import { createPreview } from '../preview';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const FRAME_MARGIN = 40;
/** Narrower windows show the app alone, at the size of the window. */
const MIN_DESKTOP_WIDTH = 800;

const previewPromise = createPreview(location.search);

export function PreviewRoot(): ReactElement {
  return (
    <Suspense>
      <PreviewLayout />
    </Suspense>
  );
}

function PreviewLayout(): ReactElement {
  const preview = use(previewPromise);
  const { width, height } = useWindowDimensions();
  const isDesktop = width >= MIN_DESKTOP_WIDTH;

  return (
    <div className="preview">
      <PhoneFrame
        preview={preview}
        isFramed={isDesktop}
        width={isDesktop ? PHONE_WIDTH : width}
        height={isDesktop ? Math.min(PHONE_HEIGHT, height - FRAME_MARGIN) : height}
      >
        <App services={preview.services} />
      </PhoneFrame>
      {isDesktop && <ControlPanel preview={preview} />}
    </div>
  );
}
