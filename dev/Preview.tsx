import { use, type ReactNode } from 'react';
import { Dogged } from '@/Dogged';
import { servicesOn } from '@/test/fakes/iphone';
import { BrowserDateField } from './BrowserDateField';
import { PhonePanel } from './PhonePanel';
import { startPreviewIphone } from './preview-iphone';

const started = startPreviewIphone().then((iphone) => ({ iphone, services: servicesOn(iphone) }));

/** The app at phone width, with the panel beside it, or below it in a narrow window. */
export function Preview(): ReactNode {
  const { iphone, services } = use(started);
  return (
    <div
      style={{
        display: 'flex',
        flexWrap: 'wrap',
        justifyContent: 'center',
        width: '100%',
        overflowY: 'auto',
        background: '#26262B',
      }}
    >
      <main
        style={{
          display: 'flex',
          flex: '0 1 390px',
          minWidth: 0,
          height: '100vh',
          overflow: 'hidden',
        }}
      >
        <Dogged services={services} dateField={BrowserDateField} />
      </main>
      <PhonePanel iphone={iphone} />
    </div>
  );
}
