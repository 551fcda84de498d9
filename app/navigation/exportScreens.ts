import {ExportScreen} from '../screens/Export/ExportScreen';

export const exportScreens = {Export: ExportScreen};
