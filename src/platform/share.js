import Share from 'react-native-share';

const openShareSheet = async content => {
  await Share.open({ ...content, failOnCancel: false });
};

export const share = {
  shareFile: file => openShareSheet({ url: file.uri, type: file.type }),
  shareText: text => openShareSheet({ message: text }),
};
