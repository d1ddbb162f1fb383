import { createMatrix, type Matrix, type MatrixProducts } from "./matrix";

const FIRST_MOMENT_DECAY = 0.9;
const SECOND_MOMENT_DECAY = 0.99;
const WEIGHT_DECAY = 0.1;
const EPSILON = 1e-8;

/** `input × weights + bias`, initialized to zero and trained with AdamW. */
export class LinearLayer {
  readonly weights: Matrix;
  readonly bias: Float32Array;
  private readonly products: MatrixProducts;
  private readonly updateWeights: Optimizer;
  private readonly updateBias: Optimizer;

  constructor(products: MatrixProducts, inputCount: number, outputCount: number) {
    this.products = products;
    this.weights = createMatrix(inputCount, outputCount);
    this.bias = new Float32Array(outputCount);
    this.updateWeights = createAdamW(this.weights.values);
    this.updateBias = createAdamW(this.bias);
  }

  async computeOutput(input: Matrix): Promise<Matrix> {
    const output = await this.products.multiply(input, this.weights);
    const { values } = output;
    for (let index = 0; index < values.length; index++) {
      values[index] = (values[index] ?? 0) + (this.bias[index % this.bias.length] ?? 0);
    }
    return output;
  }

  computeInputGradient(outputGradient: Matrix): Promise<Matrix> {
    return this.products.multiplyRightTransposed(outputGradient, this.weights);
  }

  async updateParameters(input: Matrix, outputGradient: Matrix, learningRate: number) {
    const weightGradient = await this.products.multiplyLeftTransposed(input, outputGradient);
    const ones = createMatrix(1, input.rowCount);
    ones.values.fill(1);
    const biasGradient = await this.products.multiply(ones, outputGradient);
    this.updateWeights(weightGradient.values, learningRate);
    this.updateBias(biasGradient.values, learningRate);
  }
}

type Optimizer = (gradients: Float32Array, learningRate: number) => void;

function createAdamW(parameters: Float32Array): Optimizer {
  const firstMoments = new Float64Array(parameters.length);
  const secondMoments = new Float64Array(parameters.length);
  let stepCount = 0;
  return (gradients, learningRate) => {
    stepCount++;
    const biasCorrection =
      Math.sqrt(1 - SECOND_MOMENT_DECAY ** stepCount) / (1 - FIRST_MOMENT_DECAY ** stepCount);
    for (let index = 0; index < parameters.length; index++) {
      const gradient = gradients[index] ?? 0;
      const parameter = parameters[index] ?? 0;
      const first = updateAverage(firstMoments, index, gradient, FIRST_MOMENT_DECAY);
      const second = updateAverage(secondMoments, index, gradient * gradient, SECOND_MOMENT_DECAY);
      const step = (biasCorrection * first) / (Math.sqrt(second) + EPSILON);
      parameters[index] = parameter - learningRate * (step + WEIGHT_DECAY * parameter);
    }
  };
}

function updateAverage(averages: Float64Array, index: number, value: number, decay: number) {
  const average = decay * (averages[index] ?? 0) + (1 - decay) * value;
  averages[index] = average;
  return average;
}
