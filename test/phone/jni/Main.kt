import app.whelk.sshengine.SshEngineModule
import java.io.PrintStream
import kotlin.system.exitProcess

/** Passes each line "ID REQUEST" of its input to the app's module, and prints "ID REPLY" when the promise resolves. */
fun main() {
  val function = SshEngineModule().definition().functions.getValue("call")
  val output = PrintStream(System.out, true, "UTF-8")
  System.`in`.bufferedReader().forEachLine { line ->
    val (id, request) = line.split(" ", limit = 2)
    function.call(request) { reply -> output.println("$id $reply") }
    // Only Go refers to a waiting reply, so a collection shows whether gobind keeps it alive.
    System.gc()
  }
  exitProcess(0)
}
