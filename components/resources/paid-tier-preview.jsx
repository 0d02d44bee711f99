import { Notice } from '../feedback/notice.jsx';
import { RowGroup } from '../shared/card.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { Intro } from '../shared/intro.jsx';
import { ListRow } from '../shared/list-row.jsx';

const PROPOSED_FEATURES = [
  {
    icon: 'chart-line',
    title: 'Season trends',
    subtitle: 'Each athlete’s progress, with the heat taken out',
  },
  {
    icon: 'calendar-week',
    title: 'Week planner',
    subtitle: 'Boards built ahead and updated with the forecast',
  },
  {
    icon: 'account-multiple-outline',
    title: 'Coaching staff',
    subtitle: 'One roster and one history on every coach’s phone',
  },
  {
    icon: 'image-filter-hdr',
    title: 'Altitude',
    subtitle: 'Paces adjusted for elevation as well as heat',
  },
];

export function PaidTierPreview() {
  return (
    <>
      <Intro
        title="Dewsplit Pro"
        message="Ideas for a paid tier, for coaches who plan a whole season."
      />
      <RowGroup>
        {PROPOSED_FEATURES.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
      <Notice
        title="A preview only"
        message="Pro isn’t available and there is nothing to buy. Everything in the app today is free."
      />
    </>
  );
}
