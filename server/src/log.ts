import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export const createLog = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino(
    // Libraries hang a request's data on their errors, so only the stack is written.
    {
      level,
      serializers: { err: ({ name, message, stack }: Error) => ({ name, message, stack }) },
    },
    destination,
  );
