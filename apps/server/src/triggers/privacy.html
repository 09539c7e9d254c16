<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Focus Timer Invoicing</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f7f4ef;
        --surface: #ffffff;
        --divider: #e4dfd7;
        --text: #1c1917;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #141210;
          --surface: #25211e;
          --divider: #403a35;
          --text: #f5f1eb;
        }
      }
      body {
        max-width: 42rem;
        margin: 0 auto;
        padding: 1rem 1rem 3rem;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      h2 {
        margin: 2rem 0 0.5rem;
        font-size: 1.25rem;
      }
      ul {
        padding-left: 1.25rem;
      }
      li {
        margin: 0.5rem 0;
      }
      table {
        width: 100%;
        border: 1px solid var(--divider);
        border-radius: 1rem;
        border-spacing: 0;
        background: var(--surface);
        font-size: 0.875rem;
      }
      th,
      td {
        padding: 0.5rem 1rem;
        text-align: left;
        vertical-align: top;
      }
      td {
        border-top: 1px solid var(--divider);
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy</h1>
      <p>
        Focus Timer Invoicing keeps your work on your devices and on this server. Health readings
        never leave your phone. Nothing is sold, used for ads or sent to AI providers, and the app
        has no analytics.
      </p>

      <h2>Health data</h2>
      <p>
        The app reads Health Connect or Apple Health only for a trigger that you have turned on, and
        only once you have allowed that one type of data. It reads when you open the app, and about
        every 15 minutes in the background. It never writes health data.
      </p>
      <table>
        <thead>
          <tr>
            <th scope="col">Trigger</th>
            <th scope="col">What it reads</th>
          </tr>
        </thead>
        <tbody>
          <tr>
            <td>Waking up, sleep goal</td>
            <td>Sleep, up to 3 days back</td>
          </tr>
          <tr>
            <td>Step goal, sitting too long</td>
            <td>Step totals, up to a day back</td>
          </tr>
          <tr>
            <td>Distance goal</td>
            <td>Today's total distance</td>
          </tr>
          <tr>
            <td>Calorie goal</td>
            <td>Today's total of active calories</td>
          </tr>
          <tr>
            <td>Workout ends</td>
            <td>Workouts, up to 2 days back. Only their times are used.</td>
          </tr>
          <tr>
            <td>Heart rate above or below</td>
            <td>Heart rate, up to 2 days back</td>
          </tr>
          <tr>
            <td>High resting heart rate</td>
            <td>Resting heart rate, today and the 14 days before</td>
          </tr>
          <tr>
            <td>Mindful minutes</td>
            <td>Mindfulness sessions, up to 2 days back. Only their times are used.</td>
          </tr>
        </tbody>
      </table>
      <p>
        On an iPhone or iPad the app also asks for the latest sample of that type, however old, to
        learn whether it has access.
      </p>
      <p>
        Each reading is compared with your trigger on the phone, and then forgotten. It is not
        saved, logged, put in an error report or sent anywhere. This is all that is synced:
      </p>
      <ul>
        <li>
          Your goals and triggers as you set them, whether each trigger is on, and which of your
          devices last switched or fired it.
        </li>
        <li>
          That a trigger's condition was met, with the time of the check. For a trigger at 5,000
          steps, that tells the server that you had taken at least 5,000, and not how many.
        </li>
      </ul>
      <p>
        No other user sees these. Deleting a trigger deletes the record of its firings. You can
        withdraw access at any time in Health Connect or Apple Health.
      </p>

      <h2>What this server stores</h2>
      <ul>
        <li>Your email address, name, time zone and settings.</li>
        <li>
          Your boards, cards, timer runs, recorded time, clients, rates, business details, invoices
          and payments, including what you import, and the addresses of people you invite.
        </li>
        <li>
          The name of each signed-in device, when it was last seen and its push token, and the
          public key of each passkey.
        </li>
        <li>
          To limit guessing, keyed hashes of each sign-in attempt's IP address, for up to 2 hours,
          and of its email address, for about a day.
        </li>
      </ul>
      <p>
        Whoever runs this server can read what it stores. Each signed-in device keeps a copy of your
        work so that it can be used offline, and signing out erases that copy. The web client uses
        cookies only to keep you signed in.
      </p>

      <h2>What other people see</h2>
      <ul>
        <li>
          Members of a board see its cards, each member's name and email address, who is timing a
          card, and each card's total time.
        </li>
        <li>
          The owners of a business also see the time that you record on its projects. Only they see
          its clients, rates and invoices.
        </li>
        <li>
          Someone you invite sees your name and email address, and the name and size of the board or
          business. A client sees the invoices that you send them.
        </li>
      </ul>

      <h2>Other services</h2>
      <ul>
        <li>
          <strong>Mail.</strong> This server's mail provider carries sign-in codes, invitations, and
          invoices with their PDFs.
        </li>
        <li>
          <strong>Push.</strong> When your timer changes on one device, a silent message wakes your
          other phones through Expo's push service, and then Apple's or Google's. They get the
          phone's push token, and nothing about your work. Trigger prompts are made on your device.
        </li>
        <li>
          <strong>Error reports.</strong> Where it is set up, Raygun gets a fault's time, type,
          error code and place in the program, with the versions of the app and the system. A report
          names no account, and holds nothing that you wrote. Raygun sees the IP address that it
          comes from.
        </li>
      </ul>

      <h2>Export and deletion</h2>
      <p>
        In the app, open More and then your account. Export everything gives you a copy of your
        data.
      </p>
      <p>
        Delete account erases your account with its triggers and their firings, and every business
        that only you own. Cards that you wrote on other people's boards stay there. So does time
        that you recorded in their businesses, under “Former member”. Mail that has been sent cannot
        be taken back, and this server's backups hold your data until they expire.
      </p>
    </main>
  </body>
</html>
