import CreateCompanyScreen from '../screens/auth/CreateCompanyScreen';
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import JoinCompanyScreen from '../screens/auth/JoinCompanyScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import CardPaymentsScreen from '../screens/cardPayments/CardPaymentsScreen';
import ClientDetailScreen from '../screens/clients/ClientDetailScreen';
import ClientFormScreen from '../screens/clients/ClientFormScreen';
import ClientPickerScreen from '../screens/clients/ClientPickerScreen';
import EstimateBuilderScreen from '../screens/estimates/EstimateBuilderScreen';
import ImportExportScreen from '../screens/importExport/ImportExportScreen';
import ImportFileScreen from '../screens/importExport/ImportFileScreen';
import InvoiceDetailScreen from '../screens/invoices/InvoiceDetailScreen';
import InvoiceEditorScreen from '../screens/invoices/InvoiceEditorScreen';
import MeasureScreen from '../screens/measure/MeasureScreen';
import PackageEditorScreen from '../screens/priceList/PackageEditorScreen';
import PriceListScreen from '../screens/priceList/PriceListScreen';
import ProposalDetailScreen from '../screens/proposals/ProposalDetailScreen';
import ProposalPreviewScreen from '../screens/proposals/ProposalPreviewScreen';
import AccountScreen from '../screens/settings/account/AccountScreen';
import BrandingScreen from '../screens/settings/branding/BrandingScreen';
import RemindersScreen from '../screens/settings/RemindersScreen';
import TaxScreen from '../screens/settings/TaxScreen';
import TeamScreen from '../screens/settings/team/TeamScreen';
import PendingChangesScreen from '../screens/sync/PendingChangesScreen';
import HomeTabs from './HomeTabs';

/** Screens by route name. The first screen of each group is its initial route. */
export const SCREENS_BY_SESSION_STATUS = {
  signedOut: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    ForgotPassword: ForgotPasswordScreen,
    JoinCompany: JoinCompanyScreen,
  },
  // JoinCompany is in both groups, so it stays open while it signs the user up.
  needsCompany: {
    CreateCompany: CreateCompanyScreen,
    JoinCompany: JoinCompanyScreen,
  },
  signedIn: {
    Home: HomeTabs,
    ClientDetail: ClientDetailScreen,
    ClientForm: ClientFormScreen,
    ClientPicker: ClientPickerScreen,
    Measure: MeasureScreen,
    EstimateBuilder: EstimateBuilderScreen,
    ProposalPreview: ProposalPreviewScreen,
    ProposalDetail: ProposalDetailScreen,
    PriceList: PriceListScreen,
    PackageEditor: PackageEditorScreen,
    CardPayments: CardPaymentsScreen,
    InvoiceDetail: InvoiceDetailScreen,
    InvoiceEditor: InvoiceEditorScreen,
    Branding: BrandingScreen,
    Tax: TaxScreen,
    Reminders: RemindersScreen,
    Team: TeamScreen,
    Account: AccountScreen,
    ImportExport: ImportExportScreen,
    ImportFile: ImportFileScreen,
    PendingChanges: PendingChangesScreen,
  },
};
