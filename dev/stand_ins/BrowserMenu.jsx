import Check from 'lucide-react-native/icons/check';
import {useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import Icon from '../../src/components/icon';
import Touchable from '../../src/components/touchable';
import {useTheme} from '../../src/theme';

const LONG_PRESS_MS = 500;
const MOVE_TOLERANCE = 8;
const MENU_WIDTH = 230;
const ITEM_HEIGHT = 44;
const SCREEN_MARGIN = 16;

const stopPropagation = event => event.stopPropagation();

function Popover({sections, anchor, onClose}) {
  const {colors, isDark} = useTheme();
  const height = sections.flat().length * ITEM_HEIGHT + SCREEN_MARGIN;
  const fitsBelow = anchor.bottom + height < window.innerHeight;
  const style = {
    top: Math.max(
      SCREEN_MARGIN,
      fitsBelow ? anchor.bottom : anchor.top - height,
    ),
    left: Math.max(
      SCREEN_MARGIN,
      Math.min(anchor.left, window.innerWidth - MENU_WIDTH - SCREEN_MARGIN),
    ),
    background: isDark ? colors.fill : colors.surface,
  };

  function renderItem({title, isChecked, isDestructive, onPress}) {
    return (
      <button
        key={title}
        role={isChecked === undefined ? 'menuitem' : 'menuitemradio'}
        aria-checked={isChecked}
        style={{color: isDestructive ? colors.danger : colors.text}}
        onClick={() => {
          onClose();
          onPress();
        }}>
        {title}
        {isChecked && <Icon icon={Check} size={18} />}
      </button>
    );
  }

  return createPortal(
    <div
      className="menu-backdrop"
      onClick={stopPropagation}
      onPointerDown={event =>
        event.target === event.currentTarget && onClose()
      }>
      <div role="menu" className="menu" style={style}>
        {sections.map((items, index) => (
          <div key={index} role="group">
            {items.map(renderItem)}
          </div>
        ))}
      </div>
    </div>,
    document.body,
  );
}

/** Stands for the native menu. A right click counts as a long press. */
export default function BrowserMenu({
  sections,
  label,
  opensOnLongPress,
  onOpen,
  children,
}) {
  const container = useRef(null);
  const press = useRef(null);
  const [anchor, setAnchor] = useState(null);

  function openMenu() {
    onOpen?.();
    setAnchor(container.current.getBoundingClientRect());
  }

  const cancelPress = () => clearTimeout(press.current?.timer);

  const longPressHandlers = {
    onPointerDown: ({clientX, clientY}) => {
      press.current = {
        clientX,
        clientY,
        timer: setTimeout(openMenu, LONG_PRESS_MS),
      };
    },
    onPointerMove: ({clientX, clientY}) => {
      const start = press.current;
      const distance =
        start && Math.hypot(clientX - start.clientX, clientY - start.clientY);
      if (distance > MOVE_TOLERANCE) {
        cancelPress();
      }
    },
    onPointerUp: cancelPress,
    onPointerCancel: cancelPress,
    onPointerLeave: cancelPress,
    onContextMenu: event => {
      event.preventDefault();
      openMenu();
    },
  };

  return (
    <>
      <div
        ref={container}
        className="menu-anchor"
        {...(opensOnLongPress && longPressHandlers)}>
        {opensOnLongPress ? (
          children
        ) : (
          <Touchable aria-label={label} aria-haspopup="menu" onPress={openMenu}>
            {children}
          </Touchable>
        )}
      </div>
      {anchor && (
        <Popover
          sections={sections}
          anchor={anchor}
          onClose={() => setAnchor(null)}
        />
      )}
    </>
  );
}
