import EstimateBuilderScreen from '../../screens/estimates/EstimateBuilderScreen';
import PackageEditorScreen from '../../screens/priceList/PackageEditorScreen';
import PriceListScreen from '../../screens/priceList/PriceListScreen';
import ProposalDetailScreen from '../../screens/proposals/ProposalDetailScreen';
import ProposalPreviewScreen from '../../screens/proposals/ProposalPreviewScreen';

export default {
  EstimateBuilder: EstimateBuilderScreen,
  ProposalPreview: ProposalPreviewScreen,
  ProposalDetail: ProposalDetailScreen,
  PriceList: PriceListScreen,
  PackageEditor: PackageEditorScreen,
};
