import type {Operator} from '../../../domain/legal/types';
import type {ServerConfig} from '../core/config';
import type {Context} from '../core/context';

export function toOperator(config: ServerConfig): Operator {
  return {
    name: config.operatorName,
    address: config.operatorAddress,
    email: config.operatorEmail,
  };
}

export async function getOperator({config}: Context): Promise<Operator> {
  return toOperator(config);
}
