import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Activity from 'lucide-react-native/icons/activity';
import Amphora from 'lucide-react-native/icons/amphora';
import Anchor from 'lucide-react-native/icons/anchor';
import Anvil from 'lucide-react-native/icons/anvil';
import Archive from 'lucide-react-native/icons/archive';
import Atom from 'lucide-react-native/icons/atom';
import Backpack from 'lucide-react-native/icons/backpack';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BigWave from 'lucide-react-native/icons/big-wave';
import Bike from 'lucide-react-native/icons/bike';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Bird from 'lucide-react-native/icons/bird';
import Blocks from 'lucide-react-native/icons/blocks';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bot from 'lucide-react-native/icons/bot';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import BrainCircuit from 'lucide-react-native/icons/brain-circuit';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Bug from 'lucide-react-native/icons/bug';
import Building2 from 'lucide-react-native/icons/building-2';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Carrot from 'lucide-react-native/icons/carrot';
import Cat from 'lucide-react-native/icons/cat';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import CircuitBoard from 'lucide-react-native/icons/circuit-board';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Coffee from 'lucide-react-native/icons/coffee';
import Cog from 'lucide-react-native/icons/cog';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Computer from 'lucide-react-native/icons/computer';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Dices from 'lucide-react-native/icons/dices';
import Dog from 'lucide-react-native/icons/dog';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Drama from 'lucide-react-native/icons/drama';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Drum from 'lucide-react-native/icons/drum';
import Earth from 'lucide-react-native/icons/earth';
import Fence from 'lucide-react-native/icons/fence';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Fish from 'lucide-react-native/icons/fish';
import FishSymbol from 'lucide-react-native/icons/fish-symbol';
import FishingHook from 'lucide-react-native/icons/fishing-hook';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import GolfBall from 'lucide-react-native/icons/golf-ball';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import IceSkate from 'lucide-react-native/icons/ice-skate';
import Images from 'lucide-react-native/icons/images';
import Joystick from 'lucide-react-native/icons/joystick';
import Kayak from 'lucide-react-native/icons/kayak';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Medal from 'lucide-react-native/icons/medal';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Milk from 'lucide-react-native/icons/milk';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Network from 'lucide-react-native/icons/network';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PersonSwimming from 'lucide-react-native/icons/person-swimming';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import PocketKnife from 'lucide-react-native/icons/pocket-knife';
import Printer from 'lucide-react-native/icons/printer';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Recycle from 'lucide-react-native/icons/recycle';
import Rocket from 'lucide-react-native/icons/rocket';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Scale from 'lucide-react-native/icons/scale';
import Scroll from 'lucide-react-native/icons/scroll';
import Shapes from 'lucide-react-native/icons/shapes';
import Shell from 'lucide-react-native/icons/shell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Shrub from 'lucide-react-native/icons/shrub';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Spool from 'lucide-react-native/icons/spool';
import Sprout from 'lucide-react-native/icons/sprout';
import Squirrel from 'lucide-react-native/icons/squirrel';
import Stamp from 'lucide-react-native/icons/stamp';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import Telescope from 'lucide-react-native/icons/telescope';
import Tent from 'lucide-react-native/icons/tent';
import TentTree from 'lucide-react-native/icons/tent-tree';
import Timer from 'lucide-react-native/icons/timer';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import TowerControl from 'lucide-react-native/icons/tower-control';
import Tractor from 'lucide-react-native/icons/tractor';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import Turtle from 'lucide-react-native/icons/turtle';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

export const ICON_BY_BADGE_ID: Readonly<Record<string, LucideIcon>> = {
  american_business: BriefcaseBusiness,
  american_cultures: UsersRound,
  american_heritage: Landmark,
  american_indian_culture: Drum,
  american_labor: HardHat,
  animal_science: Milk,
  animation: Images,
  archaeology: Amphora,
  archery: BowArrow,
  architecture: Building2,
  art: Palette,
  artificial_intelligence: BrainCircuit,
  astronomy: Telescope,
  athletics: Timer,
  automotive_maintenance: Car,
  aviation: Plane,
  backpacking: Backpack,
  basketry: ShoppingBasket,
  bird_study: Bird,
  bugling: Megaphone,
  camping: Tent,
  canoeing: WavesHorizontal,
  chemistry: FlaskConical,
  chess: ChessKnight,
  citizenship_in_society: HeartHandshake,
  citizenship_in_the_community: MapPinHouse,
  citizenship_in_the_nation: Flag,
  citizenship_in_the_world: Globe,
  climbing: Mountain,
  coin_collecting: Coins,
  collections: Archive,
  communication: MessagesSquare,
  competitive_gaming: Joystick,
  composite_materials: Layers,
  computers: Computer,
  cooking: CookingPot,
  crime_prevention: ShieldCheck,
  cybersecurity: LockKeyhole,
  cycling: Bike,
  dentistry: Toothbrush,
  digital_technology: MonitorSmartphone,
  disabilities_awareness: Accessibility,
  dog_care: Dog,
  drafting: DraftingCompass,
  electricity: Zap,
  electronics: CircuitBoard,
  emergency_preparedness: Siren,
  energy: BatteryCharging,
  engineering: Cog,
  entrepreneurship: TrendingUp,
  environmental_science: Earth,
  exploration: Binoculars,
  family_life: HouseHeart,
  farm_mechanics: Tractor,
  fingerprinting: FingerprintPattern,
  fire_safety: FireExtinguisher,
  first_aid: BriefcaseMedical,
  fish_and_wildlife_management: FishSymbol,
  fishing: Fish,
  fly_fishing: FishingHook,
  forestry: Trees,
  game_design: Dices,
  gardening: Carrot,
  genealogy: Network,
  geocaching: MapPinned,
  geology: Gem,
  golf: GolfBall,
  graphic_arts: Printer,
  health_care_professions: Stethoscope,
  hiking: Footprints,
  home_repairs: Hammer,
  horsemanship: Fence,
  insect_study: Bug,
  inventing: Lightbulb,
  journalism: Newspaper,
  kayaking: Kayak,
  landscape_architecture: Shrub,
  law: Scale,
  leatherwork: Wallet,
  lifesaving: LifeBuoy,
  mammal_study: Squirrel,
  medicine: Pill,
  metalwork: Anvil,
  military_service_and_veterans: Medal,
  mining_in_society: Pickaxe,
  model_design_and_building: Blocks,
  motorboating: Ship,
  moviemaking: Clapperboard,
  multisport: Activity,
  music: Music,
  nature: Leaf,
  nuclear_science: Atom,
  oceanography: Shell,
  orienteering: Compass,
  painting: PaintRoller,
  personal_fitness: HeartPulse,
  personal_management: PiggyBank,
  pets: Cat,
  photography: Camera,
  pioneering: TowerControl,
  plant_science: Sprout,
  plumbing: ShowerHead,
  pottery: Coffee,
  programming: CodeXml,
  public_health: Hospital,
  public_speaking: MicVocal,
  pulp_and_paper: Scroll,
  radio: RadioTower,
  railroading: TrainFront,
  reading: BookOpen,
  reptile_and_amphibian_study: Turtle,
  rifle_shooting: Target,
  robotics: Bot,
  rowing: Anchor,
  safety: TriangleAlert,
  salesmanship: Handshake,
  scholarship: GraduationCap,
  scouting_heritage: FlameKindling,
  scuba_diving: Bubbles,
  sculpture: Shapes,
  search_and_rescue: Flashlight,
  shotgun_shooting: Crosshair,
  signs_signals_and_codes: Signpost,
  skating: IceSkate,
  small_boat_sailing: Sailboat,
  snow_sports: Snowflake,
  soil_and_water_conservation: Droplets,
  space_exploration: Rocket,
  sports: Trophy,
  stamp_collecting: Stamp,
  surveying: Ruler,
  sustainability: Recycle,
  swimming: PersonSwimming,
  textile: Spool,
  theater: Drama,
  traffic_safety: TrafficCone,
  truck_transportation: Truck,
  veterinary_medicine: PawPrint,
  water_sports: Wind,
  weather: CloudSun,
  welding: Sparkles,
  whitewater: BigWave,
  wilderness_survival: TentTree,
  wildland_fire_management: Flame,
  wood_carving: PocketKnife,
  woodwork: Drill,
};
