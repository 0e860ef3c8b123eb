import type { ReactElement } from 'react';

import type { DevControls } from '../devControls';
import { PanelSection, PanelText } from './PanelSection';
import { usePolledValue } from './usePolledValue';

/** The last value that each output stand-in received. */
export function OutputSection({
  controls,
}: {
  controls: DevControls;
}): ReactElement {
  const outputs = usePolledValue(() => ({
    'Live activity': controls.liveActivity.content,
    Widget: controls.homeWidget.content,
    'Voice cue': controls.speech.spokenTexts.at(-1),
    Haptics: controls.haptics.playedPatterns.at(-1),
  }));

  return (
    <PanelSection title='Outside the app'>
      {Object.entries(outputs).map(([name, output]) => (
        <PanelText
          key={name}
        >{`${name}: ${output ? JSON.stringify(output) : 'none'}`}</PanelText>
      ))}
    </PanelSection>
  );
}
