import { createRoot } from 'react-dom/client';
import { WIDGET_KINDS } from '../../src/domain/widgets/widget';
import { PhoneScreen } from './PhoneScreen';
import { PreviewLauncher } from './PreviewLauncher';
import { startPreview } from './start-preview';
import { Workbench } from './Workbench';

const MIN_WORKBENCH_WIDTH = 760;

const query = new URLSearchParams(window.location.search);
const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH && !query.has('framed')) {
  root.render(<Workbench query={query} />);
} else {
  window.preview = startPreview(query);
  // `?widget=<kind>` adds an Android widget.
  const widgetKind = WIDGET_KINDS.find(kind => kind === query.get('widget'));
  void window.preview.then(({ app, platform }) =>
    root.render(
      <PhoneScreen app={app} hasInsets={query.has('framed')}>
        {widgetKind && (
          <PreviewLauncher platform={platform} widget={platform.widgetHost.addWidget(widgetKind)} />
        )}
      </PhoneScreen>,
    ),
  );
}
