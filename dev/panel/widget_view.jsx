// Draws a WidgetSnapshot with the layout of ios/JotfoldWidget.
import tokens from '../../src/theme/tokens.json';
import {getDaysLeft, getDeadlineLabel} from '../../src/utils/deadline';
import {LINK_PREFIX} from '../../src/utils/deep_links';
import {formatNumber} from '../../src/utils/pluralize';

const THEME_VARIABLES = Object.fromEntries(
  Object.keys(tokens.light).map(name => [
    `--${name}`,
    `light-dark(${tokens.light[name]}, ${tokens.dark[name]})`,
  ]),
);

const ICON_PATHS = {
  calendar:
    'M5 4h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM3 10h18M8 2v4M16 2v4',
  folder:
    'M4 4h4.5L11 7h9a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2z',
  plus: 'M12 5v14M5 12h14',
};

const CHIP_TONES = {[-1]: 'overdue', 0: 'today', 1: 'upcoming'};

function Icon({name, size}) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}

function DeadlineChip({deadline}) {
  const now = Date.now();
  const tone = CHIP_TONES[Math.sign(getDaysLeft(deadline, now))];
  return (
    <span className={`widget-chip ${tone}`}>
      <Icon name="calendar" size={12} />
      {getDeadlineLabel(deadline, now)}
    </span>
  );
}

function FolderContent({snapshot, size}) {
  // A small widget is one tap target.
  const hasLinks = size !== 'small';
  const titles = snapshot.lines.slice(0, size === 'large' ? 6 : 3);
  return (
    <div className="widget-folder">
      <header>
        <span className="widget-swatch">
          <Icon name="folder" size={14} />
        </span>
        <strong>{snapshot.title}</strong>
        <span>{formatNumber(snapshot.noteCount)}</span>
        {hasLinks && (
          <a
            href={snapshot.newNoteLink}
            aria-label={`New note in ${snapshot.title}`}>
            <Icon name="plus" size={18} />
          </a>
        )}
      </header>
      {titles.map((title, index) => (
        <a
          key={snapshot.lineLinks[index]}
          className="widget-row"
          href={hasLinks ? snapshot.lineLinks[index] : undefined}>
          {title}
        </a>
      ))}
      {titles.length === 0 && <p>No notes in this folder</p>}
    </div>
  );
}

function NoteContent({snapshot}) {
  return (
    <div className="widget-note">
      <strong>{snapshot.title}</strong>
      {snapshot.deadline && <DeadlineChip deadline={snapshot.deadline} />}
      <div className="widget-excerpt">
        <p>{snapshot.lines.join('\n')}</p>
      </div>
    </div>
  );
}

function getColorVariables(colors) {
  return (
    colors && {
      '--solid': colors.solid,
      '--tint': `light-dark(${colors.lightTint}, ${colors.darkTint})`,
    }
  );
}

export default function WidgetView({label, size, snapshot, onOpenLink}) {
  function handleClick(event) {
    event.preventDefault();
    const link = event.target.closest('a[href]')?.getAttribute('href');
    onOpenLink(link ?? snapshot?.deepLink ?? LINK_PREFIX);
  }

  return (
    <article
      aria-label={label}
      className="widget"
      style={{...THEME_VARIABLES, ...getColorVariables(snapshot?.colors)}}
      onClick={handleClick}>
      {snapshot?.kind === 'folder' && (
        <FolderContent snapshot={snapshot} size={size} />
      )}
      {snapshot?.kind === 'note' && <NoteContent snapshot={snapshot} />}
      {!snapshot && (
        <p className="widget-no-target">
          <Icon name="folder" size={26} />
          Choose a folder or note
        </p>
      )}
    </article>
  );
}
