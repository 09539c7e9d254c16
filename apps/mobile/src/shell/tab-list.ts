import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Sun from 'lucide-react-native/icons/sun';

import boards from '../../assets/tabs/boards.png';
import invoices from '../../assets/tabs/invoices.png';
import more from '../../assets/tabs/more.png';
import time from '../../assets/tabs/time.png';
import today from '../../assets/tabs/today.png';

/** A native tab bar takes only pictures, so each glyph is also kept as one. */
export const TABS = [
  { name: '(boards)', title: 'Boards', glyph: SquareKanban, picture: boards },
  { name: 'today', title: 'Today', glyph: Sun, picture: today },
  { name: 'time', title: 'Time', glyph: Clock, picture: time },
  { name: 'invoices', title: 'Invoices', glyph: ReceiptText, picture: invoices },
  { name: 'more', title: 'More', glyph: CircleEllipsis, picture: more },
];
