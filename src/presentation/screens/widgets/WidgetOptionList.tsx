import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { WidgetKind } from '../../../domain/widgets/widget';
import { CheckRow } from '../../components/CheckRow';
import { EmptyView } from '../../components/EmptyView';
import { GroupedList } from '../../components/GroupedList';
import { IconBadge } from '../../components/IconBadge';
import { ErrorNotice } from '../../components/NoticeCard';
import { QueryPlaceholder } from '../../components/QueryContent';
import { SectionTitle } from '../../components/SectionTitle';
import { getSubjectBadge } from '../../widgets/WidgetParts';
import { getOptionKey, type WidgetOption } from './useWidgetOptions';

interface WidgetOptionListProps {
  kind: Exclude<WidgetKind, 'calls'>;
  query: UseQueryResult;
  options: WidgetOption[];
  selectedKeys: string[];
  onChange: (selectedKeys: string[]) => void;
}

export function WidgetOptionList({
  kind,
  query,
  options,
  selectedKeys,
  onChange,
}: WidgetOptionListProps) {
  const { t } = useTranslation();
  const role = kind === 'deviceList' ? 'checkbox' : 'radio';
  const emptyTextKey = kind === 'switch' ? 'widgets.config.noSwitches' : 'smartHome.empty';

  function renderOption(option: WidgetOption) {
    const key = getOptionKey(option);
    const position = selectedKeys.indexOf(key) + 1;
    const isSelected = position > 0;
    const toggledKeys = isSelected
      ? selectedKeys.filter(other => other !== key)
      : [...selectedKeys, key];
    return (
      <CheckRow
        role={role}
        isChecked={isSelected}
        leading={<IconBadge {...getSubjectBadge(option.subject)} />}
        title={option.item.title}
        titleBadge={isSelected && role === 'checkbox' ? String(position) : undefined}
        subtitle={option.description}
        onPress={() => onChange(role === 'checkbox' ? toggledKeys : [key])}
      />
    );
  }

  return (
    <GroupedList
      items={options}
      getKey={getOptionKey}
      renderRow={renderOption}
      header={
        options.length > 0 && (
          <>
            <ErrorNotice
              error={query.error}
              action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
            />
            <SectionTitle title={t(`widgets.config.prompts.${kind}`)} />
          </>
        )
      }
      placeholder={
        query.isSuccess ? (
          <EmptyView
            icon="widgets"
            title={t(`${emptyTextKey}.title`)}
            message={t(`${emptyTextKey}.message`)}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
      onRefresh={query.refetch}
    />
  );
}
