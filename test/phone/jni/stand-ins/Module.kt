// These declarations stand in for the little of Expo's module API that SshEngineModule.kt uses.
package expo.modules.kotlin.modules

import expo.modules.kotlin.Promise
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.launch

abstract class Module {
  abstract fun definition(): Definition
}

fun ModuleDefinition(define: Definition.() -> Unit) = Definition().apply(define)

class Definition {
  val functions = mutableMapOf<String, QueuedFunction>()

  fun Name(name: String) = Unit

  fun AsyncFunction(name: String, body: (String, Promise) -> Unit) = QueuedFunction(body).also { functions[name] = it }
}

class QueuedFunction(private val body: (String, Promise) -> Unit) {
  private lateinit var queue: CoroutineScope

  fun runOnQueue(scope: CoroutineScope) {
    queue = scope
  }

  fun call(argument: String, promise: Promise) = queue.launch { body(argument, promise) }
}
