// Solar icons by 480 Design (CC BY 4.0). Metro does not tree-shake, so each has its own import.
import { BellIcon as BellBoldIcon } from '@solar-icons/react-native/bold/bell';
import { BoltIcon as BoltBoldIcon } from '@solar-icons/react-native/bold/bolt';
import { CalendarIcon as CalendarBoldIcon } from '@solar-icons/react-native/bold/calendar';
import { ChatRoundLineIcon as ChatRoundLineBoldIcon } from '@solar-icons/react-native/bold/chat-round-line';
import { CheckCircleIcon as CheckCircleBoldIcon } from '@solar-icons/react-native/bold/check-circle';
import { DangerTriangleIcon as DangerTriangleBoldIcon } from '@solar-icons/react-native/bold/danger-triangle';
import { DocumentTextIcon as DocumentTextBoldIcon } from '@solar-icons/react-native/bold/document-text';
import { FlagIcon as FlagBoldIcon } from '@solar-icons/react-native/bold/flag';
import { GalleryIcon as GalleryBoldIcon } from '@solar-icons/react-native/bold/gallery';
import { GlobalIcon as GlobalBoldIcon } from '@solar-icons/react-native/bold/global';
import { HeadphonesRoundIcon as HeadphonesRoundBoldIcon } from '@solar-icons/react-native/bold/headphones-round';
import { HeartIcon as HeartBoldIcon } from '@solar-icons/react-native/bold/heart';
import { Home2Icon as Home2BoldIcon } from '@solar-icons/react-native/bold/home-2';
import { KeyIcon as KeyBoldIcon } from '@solar-icons/react-native/bold/key';
import { Logout2Icon as Logout2BoldIcon } from '@solar-icons/react-native/bold/logout-2';
import { MapPointIcon as MapPointBoldIcon } from '@solar-icons/react-native/bold/map-point';
import { PlaneIcon as PlaneBoldIcon } from '@solar-icons/react-native/bold/plane';
import { ShieldCheckIcon as ShieldCheckBoldIcon } from '@solar-icons/react-native/bold/shield-check';
import { StarIcon as StarBoldIcon } from '@solar-icons/react-native/bold/star';
import { TrashBinTrashIcon as TrashBinTrashBoldIcon } from '@solar-icons/react-native/bold/trash-bin-trash';
import { UserRoundedIcon as UserRoundedBoldIcon } from '@solar-icons/react-native/bold/user-rounded';
import { VerifiedCheckIcon as VerifiedCheckBoldIcon } from '@solar-icons/react-native/bold/verified-check';
import { WalletIcon as WalletBoldIcon } from '@solar-icons/react-native/bold/wallet';
import { AddIcon } from '@solar-icons/react-native/linear/add';
import { AltArrowDownIcon } from '@solar-icons/react-native/linear/alt-arrow-down';
import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { BathIcon } from '@solar-icons/react-native/linear/bath';
import { BedIcon } from '@solar-icons/react-native/linear/bed';
import { BellIcon } from '@solar-icons/react-native/linear/bell';
import { BoltIcon } from '@solar-icons/react-native/linear/bolt';
import { CalendarIcon } from '@solar-icons/react-native/linear/calendar';
import { CardIcon } from '@solar-icons/react-native/linear/card';
import { ChatRoundLineIcon } from '@solar-icons/react-native/linear/chat-round-line';
import { CheckIcon } from '@solar-icons/react-native/linear/check';
import { CheckCircleIcon } from '@solar-icons/react-native/linear/check-circle';
import { ClockCircleIcon } from '@solar-icons/react-native/linear/clock-circle';
import { CloseIcon } from '@solar-icons/react-native/linear/close';
import { ConfettiMinimalisticIcon } from '@solar-icons/react-native/linear/confetti-minimalistic';
import { CopyIcon } from '@solar-icons/react-native/linear/copy';
import { DangerTriangleIcon } from '@solar-icons/react-native/linear/danger-triangle';
import { DocumentTextIcon } from '@solar-icons/react-native/linear/document-text';
import { DownloadMinimalisticIcon } from '@solar-icons/react-native/linear/download-minimalistic';
import { EyeIcon } from '@solar-icons/react-native/linear/eye';
import { FlagIcon } from '@solar-icons/react-native/linear/flag';
import { GalleryIcon } from '@solar-icons/react-native/linear/gallery';
import { GalleryAddIcon } from '@solar-icons/react-native/linear/gallery-add';
import { GlobalIcon } from '@solar-icons/react-native/linear/global';
import { GpsIcon } from '@solar-icons/react-native/linear/gps';
import { HeadphonesRoundIcon } from '@solar-icons/react-native/linear/headphones-round';
import { HeartIcon } from '@solar-icons/react-native/linear/heart';
import { HistoryIcon } from '@solar-icons/react-native/linear/history';
import { Home2Icon } from '@solar-icons/react-native/linear/home-2';
import { HourglassLineIcon } from '@solar-icons/react-native/linear/hourglass-line';
import { InfoCircleIcon } from '@solar-icons/react-native/linear/info-circle';
import { KeyIcon } from '@solar-icons/react-native/linear/key';
import { LinkIcon } from '@solar-icons/react-native/linear/link';
import { ListIcon } from '@solar-icons/react-native/linear/list';
import { LockKeyholeMinimalisticIcon } from '@solar-icons/react-native/linear/lock-keyhole-minimalistic';
import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import { MapIcon } from '@solar-icons/react-native/linear/map';
import { MapPointIcon } from '@solar-icons/react-native/linear/map-point';
import { MenuDotsIcon } from '@solar-icons/react-native/linear/menu-dots';
import { MinusIcon } from '@solar-icons/react-native/linear/minus';
import { PenIcon } from '@solar-icons/react-native/linear/pen';
import { PhoneIcon } from '@solar-icons/react-native/linear/phone';
import { PlaneIcon } from '@solar-icons/react-native/linear/plane';
import { RestartIcon } from '@solar-icons/react-native/linear/restart';
import { SettingsIcon } from '@solar-icons/react-native/linear/settings';
import { ShareIcon } from '@solar-icons/react-native/linear/share';
import { ShieldCheckIcon } from '@solar-icons/react-native/linear/shield-check';
import { SortFromBottomToTopIcon } from '@solar-icons/react-native/linear/sort-from-bottom-to-top';
import { SortFromTopToBottomIcon } from '@solar-icons/react-native/linear/sort-from-top-to-bottom';
import { SortVerticalIcon } from '@solar-icons/react-native/linear/sort-vertical';
import { StarIcon } from '@solar-icons/react-native/linear/star';
import { Sun2Icon } from '@solar-icons/react-native/linear/sun-2';
import { TagPriceIcon } from '@solar-icons/react-native/linear/tag-price';
import { TrashBinTrashIcon } from '@solar-icons/react-native/linear/trash-bin-trash';
import { Tuning2Icon } from '@solar-icons/react-native/linear/tuning-2';
import { UserRoundedIcon } from '@solar-icons/react-native/linear/user-rounded';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/linear/users-group-rounded';
import { WalletIcon } from '@solar-icons/react-native/linear/wallet';
import { WiFiOffIcon } from '@solar-icons/react-native/linear/wi-fi-off';

export const icons = {
  back: AltArrowLeftIcon,
  bath: BathIcon,
  bed: BedIcon,
  bell: BellIcon,
  bellFilled: BellBoldIcon,
  bolt: BoltIcon,
  boltFilled: BoltBoldIcon,
  calendar: CalendarIcon,
  calendarFilled: CalendarBoldIcon,
  card: CardIcon,
  chat: ChatRoundLineIcon,
  chatFilled: ChatRoundLineBoldIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  checkCircleFilled: CheckCircleBoldIcon,
  chevronDown: AltArrowDownIcon,
  clock: ClockCircleIcon,
  close: CloseIcon,
  confetti: ConfettiMinimalisticIcon,
  copy: CopyIcon,
  document: DocumentTextIcon,
  documentFilled: DocumentTextBoldIcon,
  download: DownloadMinimalisticIcon,
  edit: PenIcon,
  eye: EyeIcon,
  filters: Tuning2Icon,
  flag: FlagIcon,
  flagFilled: FlagBoldIcon,
  forward: AltArrowRightIcon,
  gallery: GalleryIcon,
  galleryAdd: GalleryAddIcon,
  galleryFilled: GalleryBoldIcon,
  globe: GlobalIcon,
  globeFilled: GlobalBoldIcon,
  heart: HeartIcon,
  heartFilled: HeartBoldIcon,
  history: HistoryIcon,
  home: Home2Icon,
  homeFilled: Home2BoldIcon,
  hourglass: HourglassLineIcon,
  info: InfoCircleIcon,
  key: KeyIcon,
  keyFilled: KeyBoldIcon,
  link: LinkIcon,
  list: ListIcon,
  locate: GpsIcon,
  lock: LockKeyholeMinimalisticIcon,
  logoutFilled: Logout2BoldIcon,
  map: MapIcon,
  minus: MinusIcon,
  more: MenuDotsIcon,
  offline: WiFiOffIcon,
  phone: PhoneIcon,
  pin: MapPointIcon,
  pinFilled: MapPointBoldIcon,
  plus: AddIcon,
  refresh: RestartIcon,
  search: MagnifierIcon,
  send: PlaneIcon,
  sendFilled: PlaneBoldIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  shield: ShieldCheckIcon,
  shieldFilled: ShieldCheckBoldIcon,
  sort: SortVerticalIcon,
  sortAscending: SortFromBottomToTopIcon,
  sortDescending: SortFromTopToBottomIcon,
  star: StarIcon,
  starFilled: StarBoldIcon,
  sun: Sun2Icon,
  support: HeadphonesRoundIcon,
  supportFilled: HeadphonesRoundBoldIcon,
  tag: TagPriceIcon,
  trash: TrashBinTrashIcon,
  trashFilled: TrashBinTrashBoldIcon,
  user: UserRoundedIcon,
  userFilled: UserRoundedBoldIcon,
  users: UsersGroupRoundedIcon,
  verifiedFilled: VerifiedCheckBoldIcon,
  wallet: WalletIcon,
  walletFilled: WalletBoldIcon,
  warning: DangerTriangleIcon,
  warningFilled: DangerTriangleBoldIcon,
};

/** Icons that point along the reading direction, and are mirrored in Arabic. */
export const directionalIcons = new Set<keyof typeof icons>([
  'back',
  'forward',
  'list',
  'logoutFilled',
  'send',
  'sendFilled',
]);
