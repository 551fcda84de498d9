import {startSmtpSink} from './smtpSink';

const DEFAULT_PORT = 2525;

startSmtpSink({
  port: Number(process.env.SMTP_PORT ?? DEFAULT_PORT),
  onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
}).then(
  sink => console.log(`Listening on ${sink.url}. Sign-in codes appear here.`),
  (error: Error) => {
    console.error(`Cannot start the SMTP sink (SMTP_PORT): ${error.message}`);
    process.exitCode = 1;
  },
);
