import {CholeskyDecomposition, Matrix} from 'ml-matrix';

const MAX_ITERATION_COUNT = 50;
const CONVERGED_STEP_SIZE = 1e-3;
/** Limits each Newton step, which can overshoot when it starts far from the optimum. */
const MAX_STEP_SIZE = 1;

/** One observation with binary inputs. */
export interface RegressionRow {
  /** The indexes of the inputs that are 1. */
  inputIndexes: number[];
  /** Log-odds that are added to the row's weighted sum. */
  offset: number;
  isPositive: boolean;
}

export function computeSigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

export function sumWeights(weights: number[], inputIndexes: number[]): number {
  return inputIndexes.reduce((total, index) => total + (weights[index] ?? 0), 0);
}

function computeNewtonStep(rows: RegressionRow[], weights: number[], penalty: number): Matrix {
  const gradient = Matrix.columnVector(weights).mul(-penalty);
  const hessian = Matrix.eye(weights.length).mul(penalty);
  for (const {inputIndexes, offset, isPositive} of rows) {
    const probability = computeSigmoid(offset + sumWeights(weights, inputIndexes));
    const residual = Number(isPositive) - probability;
    const variance = probability * (1 - probability);
    for (const row of inputIndexes) {
      gradient.set(row, 0, gradient.get(row, 0) + residual);
      for (const column of inputIndexes) {
        hessian.set(row, column, hessian.get(row, column) + variance);
      }
    }
  }
  return new CholeskyDecomposition(hessian).solve(gradient);
}

/** Returns the weights that maximize the L2-penalized likelihood, by Newton's method. */
export function fitLogisticRegression(
  rows: RegressionRow[],
  inputCount: number,
  penalty: number,
): number[] {
  const weights = Matrix.zeros(inputCount, 1);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const step = computeNewtonStep(rows, weights.to1DArray(), penalty);
    const stepSize = Matrix.abs(step).max();
    if (stepSize < CONVERGED_STEP_SIZE) {
      break;
    }
    weights.add(step.mul(Math.min(1, MAX_STEP_SIZE / stepSize)));
  }
  return weights.to1DArray();
}
