import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;

const encodeAttribute = ([name, value]) => {
  const { INT, INTS, STRING } = AttributeProto.AttributeType;
  if (Array.isArray(value)) {
    return { name, type: INTS, ints: value };
  }
  return typeof value === 'string'
    ? { name, type: STRING, s: Buffer.from(value) }
    : { name, type: INT, i: value };
};

/** Describes one NCHW image of any width and height. */
const describeImageTensor = ({ name, channelCount }) => ({
  name,
  type: {
    tensorType: {
      elemType: FLOAT,
      shape: {
        dim: [
          { dimValue: 1 },
          { dimValue: channelCount },
          { dimParam: `${name}Height` },
          { dimParam: `${name}Width` },
        ],
      },
    },
  },
});

/** Collects an ONNX graph. Each `add` function returns the new tensor's name. */
export const createOnnxGraph = () => {
  const node = [];
  const initializer = [];

  const addInitializer = (dims, dataType, values) => {
    const name = `constant${initializer.length}`;
    initializer.push({
      name,
      dims,
      dataType,
      rawData: new Uint8Array(values.buffer),
    });
    return name;
  };

  return {
    addNode: (opType, input, outputName, attributes = {}) => {
      node.push({
        opType,
        input,
        output: [outputName],
        attribute: Object.entries(attributes).map(encodeAttribute),
      });
      return outputName;
    },
    addConstant: (dims, values) =>
      addInitializer(dims, FLOAT, Float32Array.from(values)),
    addIntegers: values =>
      addInitializer(
        [values.length],
        INT64,
        BigInt64Array.from(values, BigInt),
      ),
    encodeModel: ({ input, output }) =>
      ModelProto.encode({
        irVersion: 7,
        opsetImport: [{ domain: '', version: 13 }],
        graph: {
          name: 'landCover',
          node,
          initializer,
          input: [describeImageTensor(input)],
          output: [describeImageTensor(output)],
        },
      }).finish(),
  };
};
