import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createStaticNavigation } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  createNativeStackScreen,
} from "@react-navigation/native-stack";

import { TabBar } from "@/components/layout/TabBar";
import { SheetHost } from "@/components/sheet/SheetHost";

import { BackupScreen } from "./BackupScreen";
import { BusinessProfileScreen } from "./BusinessProfileScreen";
import { CameraScreen } from "./CameraScreen";
import { CaptureScreen } from "./CaptureScreen";
import { CategoriesScreen } from "./CategoriesScreen";
import { ClientsScreen } from "./ClientsScreen";
import { DocumentViewerScreen } from "./DocumentViewerScreen";
import { ExpenseDetailScreen } from "./ExpenseDetailScreen";
import { ExportPreviewScreen } from "./ExportPreviewScreen";
import { ExportScreen } from "./ExportScreen";
import { InvoiceDetailScreen } from "./InvoiceDetailScreen";
import { InvoiceEditorScreen } from "./InvoiceEditorScreen";
import { LegalScreen } from "./LegalScreen";
import { PaywallScreen } from "./PaywallScreen";
import { ReviewScreen } from "./ReviewScreen";
import { SettingsScreen } from "./SettingsScreen";
import { DashboardScreen } from "./tabs/DashboardScreen";
import { ExpensesScreen } from "./tabs/ExpensesScreen";
import { InvoicesScreen } from "./tabs/InvoicesScreen";

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Dashboard: { screen: DashboardScreen, linking: "" },
    Expenses: { screen: ExpensesScreen, linking: "expenses" },
    Invoices: { screen: InvoicesScreen, linking: "invoices" },
  },
});

// No screen is presented as a native modal, because the lock screen could not cover it.
const RootStack = createNativeStackNavigator({
  initialRouteName: "Tabs",
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <SheetHost>{children}</SheetHost>,
  screens: {
    Tabs,
    Capture: { screen: CaptureScreen, linking: "capture" },
    Camera: { screen: CameraScreen, linking: "camera" },
    Review: { screen: ReviewScreen, linking: "review" },
    ExpenseDetail: createNativeStackScreen({
      screen: ExpenseDetailScreen,
      linking: "expenses/:expenseId",
      getId: ({ params }) => params.expenseId,
    }),
    DocumentViewer: {
      screen: DocumentViewerScreen,
      linking: "document/:fileUri",
      // Since iOS 26 a swipe anywhere goes back, which would include panning a zoomed receipt.
      options: { fullScreenGestureEnabled: false },
    },
    Export: { screen: ExportScreen, linking: "export" },
    ExportPreview: { screen: ExportPreviewScreen, linking: "export/preview" },
    InvoiceEditor: { screen: InvoiceEditorScreen, linking: "invoice-editor" },
    InvoiceDetail: createNativeStackScreen({
      screen: InvoiceDetailScreen,
      linking: "invoices/:invoiceId",
      getId: ({ params }) => params.invoiceId,
    }),
    Clients: { screen: ClientsScreen, linking: "clients" },
    Settings: { screen: SettingsScreen, linking: "settings" },
    BusinessProfile: { screen: BusinessProfileScreen, linking: "settings/profile" },
    Categories: { screen: CategoriesScreen, linking: "settings/categories" },
    Backup: { screen: BackupScreen, linking: "settings/backup" },
    Paywall: { screen: PaywallScreen, linking: "pro" },
    Legal: { screen: LegalScreen, linking: "legal" },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
  interface RootNavigator extends RootStackType {}
}

export const Navigation = createStaticNavigation(RootStack);

export const LINKING_OPTIONS = { prefixes: ["plumslip://"], config: { initialRouteName: "Tabs" } };
