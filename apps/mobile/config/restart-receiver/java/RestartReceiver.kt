package focustimer.timer

import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import android.os.Handler
import android.os.Looper
import com.facebook.react.ReactApplication

/** Just under the 10 seconds that Android always allows a receiver. */
private const val START_UP_MS = 9_000L

/** Runs the app's entry file with no screen, which shows a running timer's notification again. */
class RestartReceiver : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    val broadcast = goAsync()
    (context.applicationContext as ReactApplication).reactHost?.start()
    Handler(Looper.getMainLooper()).postDelayed({ broadcast.finish() }, START_UP_MS)
  }
}
