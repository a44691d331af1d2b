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

  const addNode = (opType, input, attributes = {}) => {
    const name = `${opType}${node.length}`;
    node.push({
      opType,
      input,
      output: [name],
      attribute: Object.entries(attributes).map(encodeAttribute),
    });
    return name;
  };

  return {
    addNode,
    addCast: (input, typeName) =>
      addNode('Cast', [input], { to: TensorProto.DataType[typeName] }),
    addConstant: (dims, values) =>
      addInitializer(dims, FLOAT, Float32Array.from(values)),
    addIntegers: values =>
      addInitializer(
        [values.length],
        INT64,
        BigInt64Array.from(values, BigInt),
      ),
    encodeModel: (resultName, { input, output }) =>
      ModelProto.encode({
        irVersion: 7,
        opsetImport: [{ domain: '', version: 13 }],
        graph: {
          name: 'landCover',
          node: [
            ...node,
            { opType: 'Identity', input: [resultName], output: [output.name] },
          ],
          initializer,
          input: [describeImageTensor(input)],
          output: [describeImageTensor(output)],
        },
      }).finish(),
  };
};
