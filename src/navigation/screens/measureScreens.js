import MeasureScreen from '../../screens/measure/MeasureScreen';

export default { Measure: MeasureScreen };
