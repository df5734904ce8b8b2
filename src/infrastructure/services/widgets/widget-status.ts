import { isToday } from 'date-fns/isToday';
import { lightFormat } from 'date-fns/lightFormat';
import { hasErrorCode } from '../../../domain/errors';
import type { Widget, WidgetConfig, WidgetTap } from '../../../domain/widgets/widget';
import type { WidgetStatus } from '../../../domain/widgets/widget-content';
import { defineSingleton, type AppContext } from '../../app-context';
import { findFetchProblem, getFetchTime, listShownResources } from './widget-resources';

/** The widget id of each tap that waits for the router. */
export const getRunningTaps = defineSingleton(() => new Map<WidgetTap, number>());

/** The failure of each widget's last write, by widget id. */
export const getWriteFailures = defineSingleton(
  () => new Map<number, { error: unknown; failedAt: number }>(),
);

function findProblem(app: AppContext, widget: Widget, { routerId, items }: WidgetConfig) {
  const resources = listShownResources(widget.kind, items);
  const fetchProblem = findFetchProblem(app, routerId, resources);
  const failure = getWriteFailures(app).get(widget.id);
  // Newer data supersedes a failed write.
  if (!failure || failure.failedAt < (getFetchTime(app, routerId, resources) ?? 0)) {
    return fetchProblem;
  }
  if (hasErrorCode(failure.error, 'outcomeUnknown')) {
    return 'unconfirmed';
  }
  if (hasErrorCode(failure.error, 'secondFactorRequired')) {
    return 'needsUser';
  }
  return hasErrorCode(failure.error, 'permissionDenied')
    ? 'notAllowed'
    : (fetchProblem ?? 'writeFailed');
}

function createNotice(
  app: AppContext,
  widget: Widget,
  config: WidgetConfig,
): WidgetStatus['notice'] {
  if ([...getRunningTaps(app).values()].includes(widget.id)) {
    return { text: app.i18n.t('widgets.pending'), isProblem: false };
  }
  const problem = findProblem(app, widget, config);
  return problem && { text: app.i18n.t(`widgets.problems.${problem}`), isProblem: true };
}

export function createWidgetStatus(
  app: AppContext,
  widget: Widget,
  config: WidgetConfig,
): WidgetStatus {
  const { t } = app.i18n;
  const fetchTime = getFetchTime(
    app,
    config.routerId,
    listShownResources(widget.kind, config.items),
  );
  const timeParts = [
    fetchTime && lightFormat(fetchTime, isToday(fetchTime) ? 'H:mm' : t('widgets.dateTimePattern')),
    app.routers.getState().length > 1 && app.routers.getRouter(config.routerId).name,
  ];
  return {
    timeText: timeParts.filter(Boolean).join(' · '),
    notice: createNotice(app, widget, config),
    refreshLabel: t('common.refresh'),
  };
}
